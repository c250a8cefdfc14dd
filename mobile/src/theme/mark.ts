/** The geometry of the Classtally mark, shared by the Logo component and the app icons. */
export const markSize = 100;

export const markStrokeWidth = 6.5;

export const markPaths = {
  tallies: 'M31.25 29v42 M43.75 29v42 M56.25 29v42 M68.75 29v42',
  cross: 'M21.5 62.5 78.5 37.5',
};
