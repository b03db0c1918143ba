/**
 * @typedef {object} Block A strip of the document that a page break never splits.
 * @property {number} height
 * @property {object[]} elements Positioned from the block's top left.
 * @property {number} [spaceBefore] Omitted at the top of a page.
 * @property {boolean} [keepWithNext] For headings: never the last block of a page.
 * @property {Block} [continuationHeading] Goes above this block when it starts a page.
 */

export function translateElements(elements, offsetX, offsetY) {
  return elements.map((element) => ({
    ...element,
    x: element.x + offsetX,
    y: element.y + offsetY,
  }));
}

function groupInseparableBlocks(blocks) {
  const groups = [];
  for (const block of blocks) {
    if (groups.at(-1)?.at(-1).keepWithNext) groups.at(-1).push(block);
    else groups.push([block]);
  }
  return groups;
}

function getTotalHeight(blocks) {
  return blocks.reduce((total, block) => total + (block.spaceBefore ?? 0) + block.height, 0);
}

function appendBlock(page, block) {
  const top = page.height === 0 ? 0 : page.height + (block.spaceBefore ?? 0);
  page.elements.push(...translateElements(block.elements, 0, top));
  page.height = top + block.height;
}

/**
 * Distributes `blocks` over pages and returns the elements of each.
 * @param {Block[]} blocks
 */
export function paginate(blocks, pageHeight) {
  const pages = [{ height: 0, elements: [] }];
  for (const group of groupInseparableBlocks(blocks)) {
    const usedHeight = pages.at(-1).height;
    if (usedHeight > 0 && usedHeight + getTotalHeight(group) > pageHeight) {
      pages.push({ height: 0, elements: [] });
      if (group[0].continuationHeading) appendBlock(pages.at(-1), group[0].continuationHeading);
    }
    for (const block of group) appendBlock(pages.at(-1), block);
  }
  return pages.map((page) => page.elements);
}
