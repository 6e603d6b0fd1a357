appId: app.rafta
name: A free reader who adds a book meets the paywall
tags: [lapsed]
---
- launchApp
- tapOn: Add a book
- assertVisible: Room for every book you own
