/** A ref that scrolls its view into sight. Phones send no arrow keys, so there it has nothing to do. */
export const keepInSight = undefined;
