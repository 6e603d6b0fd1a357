appId: app.rafta
---
- runFlow: signUp.yaml
- runFlow: { file: addBook.yaml, env: { TITLE: Huzur } }
- runFlow: { file: openBook.yaml, env: { TITLE: Huzur } }
