appId: app.rafta
name: Sounds and music start off
---
- runFlow: steps/signUp.yaml
- openLink: rafta://settings
- scrollUntilVisible: { element: Soft music.* }
- assertVisible: { text: Room sounds.*, checked: false }
- assertVisible: { text: Soft music.*, checked: false }
