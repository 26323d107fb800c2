<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="72" android:viewportHeight="72">
    <group android:translateX="-14" android:translateY="-12">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd"
            android:pathData="M28,18h21a30,30 0,0 1,0 60H28a6,6 0,0 1,-6 -6V24a6,6 0,0 1,6 -6zM49,30L31,48l18,18l18,-18zM49,38l10,10l-10,10l-10,-10z" />
    </group>
</vector>
