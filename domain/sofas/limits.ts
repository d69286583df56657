export const MAX_SOFA_MODULES = 12;

/** A third corner would close the sofa around its own seats. */
export const MAX_SOFA_CORNERS = 2;
