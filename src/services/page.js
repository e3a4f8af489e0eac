// Only a web page has a language and a title to declare.

export function declareLanguage() {}

export function declareTitle() {}
