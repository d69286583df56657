/** Reads a query parameter of the browser preview, and remembers it for this tab across navigation and reloads. */
export const readPreviewOption = (optionName: string): string | null => {
    const value = new URLSearchParams(window.location.search).get(optionName);
    if (value !== null) sessionStorage.setItem(optionName, value);
    return sessionStorage.getItem(optionName);
};
