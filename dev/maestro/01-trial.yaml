appId: app.rafta
name: A new reader has an empty library and a trial
---
- runFlow: steps/signUp.yaml
- openLink: rafta://me
- assertVisible: .*Trial, 7 days left.*
