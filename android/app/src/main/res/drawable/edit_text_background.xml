<!-- Inputs draw their own border, and AppCompat's default background can crash a TextInput. -->
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@android:color/transparent" />
</shape>
