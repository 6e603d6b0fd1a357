appId: app.rafta
name: A search lists the Turkish edition first
env: { QUERY: crime and punishment, TURKISH: Suç ve Ceza, ORIGINAL: Crime and Punishment }
---
- runFlow: steps/signUp.yaml
- openLink: rafta://add
- tapOn: Search
- tapOn: Title, author or ISBN
- inputText: ${QUERY}
- assertVisible: { text: '.*${ORIGINAL}.*', below: '.*${TURKISH}.*' }
