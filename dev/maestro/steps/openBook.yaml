appId: app.rafta
---
- openLink: rafta://books
- scrollUntilVisible: { element: '.*${TITLE}.*' }
- tapOn: .*${TITLE}.*
