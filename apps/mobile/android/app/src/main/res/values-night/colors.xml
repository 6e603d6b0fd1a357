<!-- Written by dev/phone/art/draw.ts. -->
<resources>
    <color name="surface">#0e0e11</color>
    <color name="ink">#f2f2f2</color>
    <color name="muted_ink">#a1a1aa</color>
    <color name="track">#27272b</color>
    <color name="highlight">#eeb34f</color>
</resources>
