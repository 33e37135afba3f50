// A phone applies its own text size setting.
export const enlargedText = style => style;
