<resources>
    <!-- Repeated for each app language: of the user's languages, Android reports the first one
         for which the app has a resource. -->
    <string name="app_name">Jalon</string>
</resources>
