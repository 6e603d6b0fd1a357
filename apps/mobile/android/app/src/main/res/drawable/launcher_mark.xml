<!-- Written by dev/phone/art/draw.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="104.34" android:viewportHeight="104.34">
    <group android:translateX="28.17" android:translateY="28.17">
        <group android:rotation="0" android:pivotX="0" android:pivotY="0">
            <path android:fillColor="#f2f2f2" android:fillType="evenOdd" android:pathData="M6.75 40.5h34.5a1.75 1.75 0 0 1 0 3.5h-34.5a1.75 1.75 0 0 1 0 -3.5z" />
        </group>
        <group android:rotation="0" android:pivotX="0" android:pivotY="0">
            <path android:fillColor="#f2f2f2" android:fillType="evenOdd" android:pathData="M11.6 4h5.8a1.6 1.6 0 0 1 1.6 1.6v31.8a1.6 1.6 0 0 1 -1.6 1.6h-5.8a1.6 1.6 0 0 1 -1.6 -1.6v-31.8a1.6 1.6 0 0 1 1.6 -1.6zM12.7 8h3.6a0.7 0.7 0 0 1 0 1.4h-3.6a0.7 0.7 0 0 1 0 -1.4zM12.7 11h3.6a0.7 0.7 0 0 1 0 1.4h-3.6a0.7 0.7 0 0 1 0 -1.4zM12.7 33.6h3.6a0.7 0.7 0 0 1 0 1.4h-3.6a0.7 0.7 0 0 1 0 -1.4z" />
        </group>
        <group android:rotation="0" android:pivotX="0" android:pivotY="0">
            <path android:fillColor="#f2f2f2" android:fillType="evenOdd" android:pathData="M22.1 4h4.4a10.5 10.5 0 0 1 6.32 18.88l-3.58-6.2A3.5 3.5 0 0 0 26.5 11h-4.4a1.6 1.6 0 0 1-1.6-1.6V5.6A1.6 1.6 0 0 1 22.1 4z" />
        </group>
        <group android:rotation="-30" android:pivotX="31.5" android:pivotY="39.6">
            <path android:fillColor="#ecab3c" android:fillType="evenOdd" android:pathData="M33.1 16.6h4.8a1.6 1.6 0 0 1 1.6 1.6v19.8a1.6 1.6 0 0 1 -1.6 1.6h-4.8a1.6 1.6 0 0 1 -1.6 -1.6v-19.8a1.6 1.6 0 0 1 1.6 -1.6zM34 20.3h3a0.7 0.7 0 0 1 0 1.4h-3a0.7 0.7 0 0 1 0 -1.4zM34 34.5h3a0.7 0.7 0 0 1 0 1.4h-3a0.7 0.7 0 0 1 0 -1.4z" />
        </group>
    </group>
</vector>
