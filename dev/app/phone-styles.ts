// A phone reads a Text's 'left' as the start of the line, takes its direction from the layout, and keeps a switch's
// thumb in the colour that it was given. React Native for the web has to be told.
const AS_ON_A_PHONE = `
  [dir=auto] { direction: inherit; unicode-bidi: isolate }
  [dir=rtl] :is(div, h1)[style*="text-align: left"] { text-align: right !important }
  div:has(+ input[role=switch]) { background-color: white !important }`;

export function addPhoneStyles(): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: AS_ON_A_PHONE }));
}
