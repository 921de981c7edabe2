<resources>
    <color name="evergreen">#0C3B2E</color>
    <color name="gold">#F5A623</color>
</resources>
