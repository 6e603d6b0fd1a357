appId: app.rafta
name: After the trial the sixth book is locked
tags: [lapsed]
---
- launchApp
- openLink: rafta://me
- assertVisible: .*Free.*
- runFlow: { file: steps/openBook.yaml, env: { TITLE: Cilt 5 } }
- assertNotVisible: .*This book is read-only.*
- launchApp
- runFlow: { file: steps/openBook.yaml, env: { TITLE: Cilt 6 } }
- assertVisible: .*This book is read-only.*
