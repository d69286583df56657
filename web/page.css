html {
    color-scheme: dark;
    background: #121212;
}

/* Text fields draw their own focus ring, and a sheet takes focus only to pass it on. */
:focus-visible:not(input:not([type='checkbox']), textarea, [role='dialog']) {
    outline: 2px solid #93c0ff;
    outline-offset: -2px;
}
