appId: app.rafta
name: A page becomes a quote in airplane mode
tags: [android]
---
- addMedia: [page.png]
- runFlow: steps/newBook.yaml
- setAirplaneMode: enabled
- scrollUntilVisible: { element: Add a quote.* }
- tapOn: Add a quote.*
- tapOn: Choose from photos.*
- tapOn: { id: .*thumbnail.*, index: 0 }
- tapOn: Select all
- tapOn: Use 4 lines
- tapOn: Save
- assertVisible: Quote saved
- setAirplaneMode: disabled
