<resources>
    <!-- colors.header and colors.primary of src/theme/colors.ts. -->
    <color name="bootsplash_background">#121A26</color>
    <color name="primary">#0B5CD6</color>
</resources>
