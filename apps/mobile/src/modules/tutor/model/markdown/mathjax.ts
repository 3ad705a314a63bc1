// These imports select the few TeX packages that replies need, to keep the bundle small.
import "mathjax-full/js/input/tex/ams/AmsConfiguration";
import "mathjax-full/js/input/tex/boldsymbol/BoldsymbolConfiguration";
import "mathjax-full/js/input/tex/cancel/CancelConfiguration";
import type { LiteElement } from "mathjax-full/js/adaptors/lite/Element";
import { liteAdaptor } from "mathjax-full/js/adaptors/liteAdaptor";
import { HTMLDocument } from "mathjax-full/js/handlers/html/HTMLDocument";
import { TeX } from "mathjax-full/js/input/tex";
import { SVG } from "mathjax-full/js/output/svg";

const adaptor = liteAdaptor();
const mathDocument = new HTMLDocument(adaptor.createDocument(), adaptor, {
  InputJax: new TeX({
    packages: ["base", "ams", "boldsymbol", "cancel"],
    // By default, MathJax typesets the error message.
    formatError: (_input: unknown, error: unknown) => {
      throw error;
    },
  }),
  OutputJax: new SVG({ fontCache: "none" }),
});

/** Returns the markup of an `svg` element. Throws when `tex` is invalid. */
export function convertTexToSvg(tex: string, isDisplay: boolean): string {
  return adaptor.innerHTML(mathDocument.convert(tex, { display: isDisplay }) as LiteElement);
}
