<resources>
    <string name="app_name" translatable="false">Rafta</string>
    <string name="widget_brand" translatable="false">RAFTA</string>
    <string name="widget_book">Current book</string>
    <string name="widget_book_about">The book you are reading, and how far you have come.</string>
    <string name="widget_goal">Reading goal</string>
    <string name="widget_goal_about">Today’s minutes and your streak.</string>
    <string name="widget_quote">Daily quote</string>
    <string name="widget_quote_about">One of your own quotes, new each day.</string>
    <string name="widget_waiting">Open Rafta to see your reading</string>
    <string name="share_label">Add to wish list</string>
    <string name="share_failed">This could not be saved. Free some space and share it again.</string>
</resources>
