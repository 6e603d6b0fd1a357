appId: app.rafta
---
- tapOn: Start timer
- runFlow: stopTimer.yaml
