import AppText from '../ui/AppText.js';

const THAI_OR_LAO_RUN = /([\u0e01-\u0e3a\u0e40-\u0edf]+)/;

/** Gives Thai and Lao runs their own font, while the text around them keeps the app's. */
export default function MixedScriptText({ text, ...textProps }) {
  return (
    <AppText {...textProps}>
      {text
        .split(THAI_OR_LAO_RUN)
        .filter(Boolean)
        .map((run, index) => (
          <AppText key={index} {...textProps}>
            {run}
          </AppText>
        ))}
    </AppText>
  );
}
