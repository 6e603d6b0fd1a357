appId: app.rafta
name: The consent sheet shows what a summary sends
---
- runFlow: steps/newBook.yaml
- runFlow: { file: steps/readTo.yaml, env: { PAGE: '80' } }
- runFlow: steps/askForSummary.yaml
- assertVisible: .*up to page 80.*
- tapOn: Cancel
- openLink: rafta://librarian
- assertVisible: .*30 uses left today.*
