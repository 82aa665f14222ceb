import { tokenize } from 'linkifyjs';

interface TextSegment {
  text: string;
  url: string | null;
}

/** Only web addresses written as such are links, because `main.py` and `README.md` are valid hosts. */
const WEB_ADDRESS_PATTERN = /^(https?:\/\/|www\.)/i;

export function splitLinks(body: string): TextSegment[] {
  return tokenize(body).map((token) => {
    const text = token.toString();
    const isLink = token.t === 'url' && WEB_ADDRESS_PATTERN.test(text);
    return { text, url: isLink ? token.toHref('https') : null };
  });
}
