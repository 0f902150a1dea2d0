<resources>
    <string name="app_name" translatable="false">Plainlab</string>
</resources>
