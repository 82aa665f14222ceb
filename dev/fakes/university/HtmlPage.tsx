import { HTMLElement, type Node } from 'node-html-parser';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, TextInput } from 'react-native';

import type { FakePage, PageRequest } from './FakeBrowser';

const INVISIBLE_TAGS = ['SCRIPT', 'STYLE', 'SELECT'];

interface HtmlPageProps {
  page: FakePage;
  /** What was typed into each input. */
  inputValues: ReadonlyMap<HTMLElement, string>;
  onInput: (input: HTMLElement, value: string) => void;
  onRequest: (request: PageRequest) => void;
}

type ElementProps = HtmlPageProps & { element: HTMLElement };

function createFormRequest(
  form: HTMLElement,
  { element, page, inputValues }: ElementProps,
): PageRequest {
  const fields = new URLSearchParams();
  for (const input of form.querySelectorAll('input[name], button[name]')) {
    const { name = '', type, value = '' } = input.attributes;
    if (type !== 'submit' || input === element)
      fields.append(name, inputValues.get(input) ?? value);
  }
  const url = new URL(form.getAttribute('action') ?? '', page.url).href;
  if (form.getAttribute('method') === 'post') return { url, formBody: fields.toString() };
  return { url: new URL(`?${fields.toString()}`, url).href };
}

function SubmitButton(props: ElementProps): ReactNode {
  const form = props.element.closest('form');
  return (
    <Pressable
      role="button"
      style={styles.button}
      onPress={() => form && props.onRequest(createFormRequest(form, props))}
    >
      <Text style={styles.buttonLabel}>{props.element.text || props.element.attributes.value}</Text>
    </Pressable>
  );
}

function Input(props: ElementProps): ReactNode {
  const { element, page, inputValues, onInput } = props;
  const { type, name, value = '' } = element.attributes;
  if (type === 'hidden') return null;
  if (type === 'submit') return <SubmitButton {...props} />;
  return (
    <TextInput
      accessibilityLabel={page.document.querySelector(`label[for="${element.id}"]`)?.text ?? name}
      secureTextEntry={type === 'password'}
      autoCapitalize="none"
      value={inputValues.get(element) ?? value}
      onChangeText={(text) => onInput(element, text)}
      style={styles.input}
    />
  );
}

function Link({ element, page, onRequest }: ElementProps): ReactNode {
  const href = element.getAttribute('href') ?? '';
  return (
    <Text
      role="link"
      style={styles.link}
      onPress={() => onRequest({ url: new URL(href, page.url).href })}
    >
      {element.text.trim()}
    </Text>
  );
}

function HtmlNode({ node, ...props }: HtmlPageProps & { node: Node }): ReactNode {
  const text = node.text.replace(/\s+/g, ' ').trim();
  if (!(node instanceof HTMLElement)) return text ? <Text style={styles.text}>{text}</Text> : null;
  if (INVISIBLE_TAGS.includes(node.tagName)) return null;
  switch (node.tagName) {
    case 'H1':
      return <Text style={styles.title}>{text}</Text>;
    case 'H2':
    case 'LABEL':
      return <Text style={styles.subtitle}>{text}</Text>;
    case 'A':
      return <Link {...props} element={node} />;
    case 'INPUT':
      return <Input {...props} element={node} />;
    case 'BUTTON':
      return <SubmitButton {...props} element={node} />;
    default:
      return node.childNodes.map((child, index) => (
        <HtmlNode key={index} {...props} node={child} />
      ));
  }
}

/** Draws a page's text, links and forms, one below the other. */
export function HtmlPage(props: HtmlPageProps): ReactNode {
  const { document } = props.page;
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <HtmlNode {...props} node={document.querySelector('body') ?? document} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: 'white' },
  content: { padding: 24, gap: 8 },
  title: { fontSize: 26, fontWeight: 'bold', color: '#1B1B1B' },
  subtitle: { fontSize: 16, fontWeight: 'bold', color: '#1B1B1B', marginTop: 10 },
  text: { fontSize: 15, color: '#444444' },
  link: { fontSize: 15, color: '#1A4FA0', textDecorationLine: 'underline' },
  input: { fontSize: 16, padding: 11, borderWidth: 1, borderColor: '#888888', borderRadius: 4 },
  button: { marginTop: 12, padding: 13, borderRadius: 4, backgroundColor: '#1A4FA0' },
  buttonLabel: { fontSize: 16, fontWeight: 'bold', color: 'white', textAlign: 'center' },
});
