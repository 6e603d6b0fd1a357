appId: app.rafta
name: A book stays on its shelf after a restart
---
- runFlow: steps/signUp.yaml
- tapOn: Create your first room
- tapOn: { text: 'Decrease: Shelves', repeat: 2 }
- tapOn: Create
- runFlow: { file: steps/addBook.yaml, env: { TITLE: Huzur } }
- runFlow: { file: steps/openBook.yaml, env: { TITLE: Huzur } }
# Maestro cannot hold and then drag, so dragging is on the checklist in docs/phone.md.
- scrollUntilVisible: { element: .*Choose where it stands.* }
- tapOn: .*Choose where it stands.*
- tapOn: Shelf 2.*
- launchApp
- runFlow: { file: steps/openBook.yaml, env: { TITLE: Huzur } }
- scrollUntilVisible: { element: .*Shelf 2.* }
