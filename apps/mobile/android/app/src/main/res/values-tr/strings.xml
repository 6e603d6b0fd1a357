<resources>
    <string name="widget_book">Okuduğun kitap</string>
    <string name="widget_book_about">Okuduğun kitap ve ne kadar ilerlediğin.</string>
    <string name="widget_goal">Okuma hedefi</string>
    <string name="widget_goal_about">Bugün okuduğun süre ve okuma serin.</string>
    <string name="widget_quote">Günün alıntısı</string>
    <string name="widget_quote_about">Her gün kendi alıntılarından biri.</string>
    <string name="widget_waiting">Okumanı görmek için Rafta’yı aç</string>
    <string name="share_label">İstek listesine ekle</string>
    <string name="share_failed">Kaydedilemedi. Biraz yer açıp yeniden paylaş.</string>
</resources>
