import { ApiError } from '@majung/common/ApiError.js';
import { containsScript, detectLanguage } from '@majung/common/rules/language/languages.js';
import { z } from 'zod';
import { buildSystemPrompt, createAnswerSchema } from './translationPrompt.js';

const TRANSLATION_TIMEOUT_MS = 15_000;
const MAX_OUTPUT_TOKENS = 2000;

/** Length bounds are checked on the answer instead: a model server expands them to huge grammars. */
function removeLengthBounds({ jsonSchema }) {
  delete jsonSchema.minLength;
  delete jsonSchema.maxLength;
}

function buildRequestBody(model, request) {
  const schema = z.toJSONSchema(createAnswerSchema(request.targetLang), {
    override: removeLengthBounds,
  });
  return {
    model,
    messages: [
      { role: 'system', content: buildSystemPrompt(request) },
      { role: 'user', content: request.text },
    ],
    stream: false,
    temperature: 0.2,
    max_tokens: MAX_OUTPUT_TOKENS,
    reasoning_effort: 'none',
    chat_template_kwargs: { enable_thinking: false },
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'translation', strict: true, schema },
    },
  };
}

/** Catches an echo of the source text, and Thai letters that a model has mixed into Lao. */
function isInTargetScript(translatedText, targetLang) {
  if (targetLang === 'lo' && containsScript(translatedText, 'th')) return false;
  return (
    [null, targetLang].includes(detectLanguage(translatedText)) ||
    containsScript(translatedText, targetLang)
  );
}

const createFailure = (problem) =>
  new ApiError('TRANSLATION_FAILED', `The model server ${problem}`);

async function readAnswer(response, targetLang) {
  if (!response.ok) {
    await response.body?.cancel();
    throw createFailure(`answered HTTP ${response.status}`);
  }
  const [choice] = (await response.json()).choices;
  if (choice.finish_reason !== 'stop')
    throw createFailure('gave a finish_reason other than "stop"');
  const answer = createAnswerSchema(targetLang).parse(JSON.parse(choice.message.content));
  if (!isInTargetScript(answer.translatedText, targetLang)) {
    throw createFailure(`answered in a script other than that of targetLang ${targetLang}`);
  }
  return answer;
}

/** Translates through the chat completions endpoint of llama.cpp, Ollama or vLLM. */
export function createModelTranslator(
  { translationUrl, translationModel, translationApiKey },
  timeoutMs = TRANSLATION_TIMEOUT_MS,
) {
  const endpointUrl = `${translationUrl.replace(/(\/v1)?\/*$/, '')}/v1/chat/completions`;
  const headers = {
    'Content-Type': 'application/json',
    ...(translationApiKey && { Authorization: `Bearer ${translationApiKey}` }),
  };

  return {
    /**
     * Takes `{ text, sourceLang, targetLang, speaker }` and resolves to `{ translatedText,
     * romanization?, example? }`. A translator resolves to null for text that it does not know.
     */
    async translateText(request, signal) {
      const timeoutSignal = AbortSignal.timeout(timeoutMs);
      const body = JSON.stringify(buildRequestBody(translationModel, request));
      try {
        const response = await fetch(endpointUrl, {
          method: 'POST',
          headers,
          body,
          signal: AbortSignal.any([signal, timeoutSignal]),
        });
        return await readAnswer(response, request.targetLang);
      } catch (error) {
        if (error instanceof ApiError) throw error;
        if (timeoutSignal.aborted) {
          throw new ApiError(
            'TRANSLATION_TIMEOUT',
            `The model server did not answer within ${timeoutMs} ms`,
          );
        }
        // The error's message is omitted, because it can quote the model's output.
        throw createFailure(`gave no valid answer (${error.cause?.code ?? error.name})`);
      }
    },
  };
}
