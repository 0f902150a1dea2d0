<resources>
    <color name="primary">#5EEAD4</color>
    <color name="background">#111827</color>
</resources>
