appId: app.rafta
name: The eleventh use of the month is refused
tags: [lapsed]
---
- repeat:
    times: 10
    commands:
      - launchApp
      - runFlow: { file: steps/openBook.yaml, env: { TITLE: Cilt 1 } }
      - runFlow: steps/askForSummary.yaml
      - tapOn: Agree and send
      - scrollUntilVisible: { element: Report this answer }
- openLink: rafta://librarian
- assertVisible: .*No librarian uses left.*
- assertVisible: .*Your uses reset on .*
