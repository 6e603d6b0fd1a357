appId: app.rafta
name: A reader without requests cannot be followed, and vanishes when blocked
env: { NEIGHBOUR: son sayfa }
---
- runFlow: steps/signUp.yaml
- openLink: rafta://community
- tapOn: Readers
- scrollUntilVisible: { element: '${NEIGHBOUR}.*' }
- tapOn: ${NEIGHBOUR}.*
- assertVisible: { text: Follow, enabled: false }
- tapOn: Block
- tapOn: { text: Block, above: Cancel }
- assertNotVisible: ${NEIGHBOUR}.*
