import { aiRequestSchema } from '@fragrant-path/knowledge/api/contract';
import { buildRequest } from '../src/lib/chat/buildRequest';
import { getCitationUrl } from '../src/lib/chat/citationUrl';

function createMessages(firstPrompt, messageCount) {
  return Array.from({ length: messageCount }, (_, index) => ({
    role: index % 2 === 0 ? 'user' : 'assistant',
    text: index === 0 ? firstPrompt : 'Tell me more',
  }));
}

test('a chat request holds only the last six earlier messages', () => {
  expect(
    buildRequest({ tool: 'chat', messages: createMessages('Hello', 21) }).messages,
  ).toHaveLength(6);
});

test('a chat request restates a caution from a message that has dropped out', () => {
  const { messages } = buildRequest({
    tool: 'chat',
    messages: createMessages('I take warfarin', 21),
  });
  expect(messages[0]).toEqual({
    role: 'user',
    text: 'This is for someone who takes blood thinners.',
  });
});

test('a six-question interview is sent whole and fits the contract', () => {
  const request = buildRequest({ tool: 'pattern', messages: createMessages('Headache', 13) });
  expect(aiRequestSchema.parse(request).messages).toHaveLength(12);
});

test.each([
  ['PMID:123', 'https://pubmed.ncbi.nlm.nih.gov/123'],
  ['DOI:10.1000/a:b#c', 'https://doi.org/10.1000/a%3Ab%23c'],
  ['https://example.com', undefined],
  ['javascript:alert(1)', undefined],
])('the URL of reference %s is %s', (ref, expectedUrl) => {
  expect(getCitationUrl(ref)).toBe(expectedUrl);
});
