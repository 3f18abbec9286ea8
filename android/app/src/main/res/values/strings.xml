<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Ayumi</string>
    <string name="language_code">en</string>
    <string name="health_rationale_title">How Ayumi uses your health data</string>
    <string name="health_rationale_body">Only with your permission, Ayumi reads steps, blood glucose, respiratory rate, blood pressure, oxygen saturation, heart rate, water intake, body temperature and weight from Health Connect. It never writes to it.\n\nThese values become records of your own profile, are also stored on the server, and are used for display and points. We do not use them for advertising and we do not sell them.\n\nYou can withdraw permission at any time in Health Connect. Records that were already read then remain, until you delete your account in Ayumi’s Settings.</string>
    <string name="open_privacy_policy">Read the privacy policy</string>
    <string name="browser_missing">Open this address in a browser: %1$s</string>
    <string name="close">Close</string>
</resources>
