appId: app.rafta
---
- openLink: rafta://add
- tapOn: Manual
- tapOn: Title
- inputText: ${TITLE}
- tapOn: Save and add another
- assertVisible: Added “${TITLE}”.*
- launchApp
