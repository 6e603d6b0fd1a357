appId: app.rafta
name: A page shared from Chrome becomes a wish
tags: [android]
env:
  SHOP_PAGE: http://127.0.0.1:3001/shop/9789754700114
  TITLE: Tutunamayanlar
  PRICE: '723'
---
- runFlow: steps/signUp.yaml
- openLink: { link: '${SHOP_PAGE}', browser: true }
- tapOn: { id: 'com.android.chrome:id/menu_button' }
- tapOn: Share.*
- tapOn: Rafta
- assertVisible: Wish list
- assertVisible: .*${TITLE}.*${PRICE}.*
- tapOn: .*${TITLE}.*
- assertVisible: { id: 'com.android.chrome:id/url_bar' }
