const korean = new Map();

// A rule's message is its English sentence, in a form and in an API error
// alike. Declaring both languages at the rule leaves none untranslated.
export const bilingual = (en, ko) => {
  korean.set(en, ko);
  return en;
};

export const messageIn = (language, message) =>
  (language === 'ko' && korean.get(message)) || message;
