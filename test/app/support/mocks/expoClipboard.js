let clipboardText = '';

export const getStringAsync = async () => clipboardText;

export async function setStringAsync(text) {
  clipboardText = text;
  return true;
}
