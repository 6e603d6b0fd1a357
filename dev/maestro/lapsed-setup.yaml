appId: app.rafta
name: Prepare a reader with six books, before the clocks are moved
tags: [before-lapse]
---
- runFlow: steps/signUp.yaml
- evalScript: ${output.count = 0}
- repeat:
    times: 6
    commands:
      - evalScript: ${output.count = output.count + 1}
      - runFlow: { file: steps/addBook.yaml, env: { TITLE: 'Cilt ${output.count}' } }
- runFlow: { file: steps/openBook.yaml, env: { TITLE: Cilt 1 } }
- runFlow: { file: steps/readTo.yaml, env: { PAGE: '80' } }
