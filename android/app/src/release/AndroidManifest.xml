<manifest xmlns:android="http://schemas.android.com/apk/res/android">
    <application>
        <activity
            android:name=".MainActivity"
            android:exported="true">
            <!-- The build derives web_host from GILOG_WEB_URL. -->
            <intent-filter android:autoVerify="true">
                <action android:name="android.intent.action.VIEW" />
                <category android:name="android.intent.category.DEFAULT" />
                <category android:name="android.intent.category.BROWSABLE" />
                <data
                    android:host="@string/web_host"
                    android:pathPrefix="/invite/"
                    android:scheme="https" />
            </intent-filter>
        </activity>
    </application>
</manifest>
