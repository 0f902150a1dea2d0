<resources>
    <color name="brand_start">#075D56</color>
    <color name="brand_end">#0F8074</color>
    <color name="primary">#0F766E</color>
    <color name="background">#F9FAFB</color>
</resources>
