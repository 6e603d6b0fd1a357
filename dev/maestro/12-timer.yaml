appId: app.rafta
name: The timer shows outside the app, and stopping it moves the page
---
- runFlow: steps/newBook.yaml
- tapOn: Start timer
- pressKey: Home
- runFlow:
    when: { platform: Android }
    commands:
      - swipe: { start: '50%, 0%', end: '50%, 80%' }
      - assertVisible: Pause
      - back
- takeScreenshot: test-results/timer-outside-the-app
- runFlow: { file: steps/stopTimer.yaml, env: { PAGE: '40' } }
- assertVisible: .*Page 40.*
