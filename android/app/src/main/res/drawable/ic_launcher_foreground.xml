<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="144" android:viewportHeight="144">
    <group android:translateX="24" android:translateY="24">
        <path android:fillColor="#075CAB" android:fillType="evenOdd"
            android:pathData="M28,18h21a30,30 0,0 1,0 60H28a6,6 0,0 1,-6 -6V24a6,6 0,0 1,6 -6zM49,30L31,48l18,18l18,-18z" />
        <path android:fillColor="#F5B324" android:pathData="M49,38l10,10l-10,10l-10,-10z" />
    </group>
</vector>
