<?xml version="1.0" encoding="utf-8"?>
<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:fitsSystemWindows="true">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="vertical"
        android:padding="24dp">

        <TextView
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:accessibilityHeading="true"
            android:text="@string/health_rationale_title"
            android:textColor="@color/text"
            android:textSize="24sp"
            android:textStyle="bold" />

        <TextView
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_marginVertical="16dp"
            android:lineSpacingMultiplier="1.3"
            android:text="@string/health_rationale_body"
            android:textColor="@color/text"
            android:textSize="17sp" />

        <Button
            android:id="@+id/open_policy"
            style="@style/RationaleButton"
            android:text="@string/open_privacy_policy" />

        <Button
            android:id="@+id/close"
            style="@style/RationaleButton"
            android:text="@string/close" />
    </LinearLayout>
</ScrollView>
