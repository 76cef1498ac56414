import { Template } from '@huggingface/jinja';
import type { LlamaModel, Token } from 'node-llama-cpp';
import type { Job } from '../engine.ts';
import type { Row } from '../rows.ts';

const MESSAGE_MARK = 'MVM_MESSAGE';

/** Turns jobs into tokens, so that only the chat template can yield special ones. */
export class Prompter {
  readonly #before: Token[] = [];
  readonly #after: Token[] = [];

  constructor(
    private readonly model: LlamaModel,
    private readonly row: Row,
    template = model.fileInfo.metadata.tokenizer.chat_template,
  ) {
    const { bos, bosString, eosString, shouldPrependBosToken } = model.tokens;
    if (row.chat) {
      if (!template) throw new Error('the file has no chat template');
      const [before = '', after] = new Template(template)
        .render({
          messages: [{ role: 'user', content: MESSAGE_MARK }],
          add_generation_prompt: true,
          bos_token: bosString ?? '',
          eos_token: eosString ?? '',
          ...row.chat,
        })
        .split(MESSAGE_MARK);
      if (after === undefined) throw new Error('its chat template leaves the message out');
      this.#before = model.tokenize(before, true);
      this.#after = model.tokenize(after, true, 'trimLeadingSpace');
    }
    if (shouldPrependBosToken && bos !== null && this.#before[0] !== bos) this.#before.unshift(bos);
  }

  prompt(job: Job): Token[] {
    return [...this.#before, ...this.plain(this.row.prompt(job)), ...this.#after];
  }

  /** The tokens that the model would write for this answer. After a label such as "Japanese:", a space comes first. */
  answer(text: string): Token[] {
    return text ? this.plain(this.row.chat ? text : ` ${text}`) : [];
  }

  plain(text: string): Token[] {
    const tokenize = (part: string) => this.model.tokenize(part, false, 'trimLeadingSpace');
    // llama.cpp matches "user-defined" tokens, such as <think>, even when told to read no special ones.
    return tokenize(text).flatMap((token) => {
      if (!this.model.getTokenAttributes(token).userDefined) return [token];
      const piece = this.model.detokenize([token], true);
      return piece.trim() ? Array.from(piece).flatMap(tokenize) : [token];
    });
  }
}
