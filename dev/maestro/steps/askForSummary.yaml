appId: app.rafta
---
- scrollUntilVisible: { element: Summary so far.* }
- tapOn: Summary so far.*
- tapOn: Review and send
