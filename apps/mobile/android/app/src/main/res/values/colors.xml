<!-- Written by dev/phone/art/draw.ts. -->
<resources>
    <color name="splash">#09090b</color>
    <color name="surface">#f9f9fa</color>
    <color name="ink">#0e0e11</color>
    <color name="muted_ink">#61616b</color>
    <color name="track">#dfdfe2</color>
    <color name="highlight">#954d0f</color>
</resources>
