html {
    color-scheme: dark;
    background: #121212;
}

/* Text fields draw their own focus ring, and a sheet or a keyboard scope takes focus only to receive keys. */
:focus-visible:not(input:not([type='checkbox']), textarea, [role='dialog'], [tabindex='-1']) {
    outline: 2px solid #93c0ff;
    outline-offset: -2px;
}

/*
 * The router hides a covered screen with `display: none`. Its list would then measure every row as 0 px high, mount
 * them all and load every page. A covered screen keeps its layout instead, as it does on a phone.
 */
#root [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
}
