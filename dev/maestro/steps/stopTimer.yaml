appId: app.rafta
---
- openLink: rafta://timer?stop=1
- assertVisible: Where did you stop.*
- eraseText
- inputText: ${PAGE}
- tapOn: Save session
