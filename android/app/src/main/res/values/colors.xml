<resources>
    <color name="brand">#DA1C12</color>
</resources>
