html {
    color-scheme: dark;
    background: #121212;
}

/* Text fields draw their own focus ring, and a sheet or a keyboard scope takes focus only to receive keys. */
:focus-visible:not(input:not([type='checkbox']), textarea, [role='dialog'], [tabindex='-1']) {
    outline: 2px solid #93c0ff;
    outline-offset: -2px;
}
