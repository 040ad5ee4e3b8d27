/**
 * The vocabulary of dance recognition. Each list is comma-separated. Letter
 * case, accents and separators do not matter, and an alias of several words
 * also matches when it is written as one. Plurals of `names` match too.
 */
import type { DanceCode } from "@/lib/dances/catalog";

/** "other" is any dance that the catalog does not have. */
export type AliasTarget = DanceCode | "other";

type Aliases = {
  /**
   * In English, German, French, Italian, Spanish, Dutch, Czech, Polish,
   * Russian, Chinese and Japanese.
   */
  names: string;
  /** Words with other common meanings. They count only where they stand alone. */
  shortForms?: string;
  /** Abbreviations. They count alone, with a tempo, or at either end of a name. */
  codes?: string;
};

export const DANCE_ALIASES: Record<AliasTarget, Aliases> = {
  W: {
    names: `waltz, walz, slow waltz, slow walz, english waltz, waltz slow,
      walzer, langsamer walzer, langsame walzer, langs walzer, lang walzer, l walzer,
      valse, valse lente, valse anglaise, valzer, valzer lento, valzer inglese,
      vals, vals lento, vals inglés, wals, walsen, engelse wals, langzame wals,
      pomalý valčík, anglický valčík, walc, walce, walc angielski, walc wolny, wolny walc,
      вальс, вальсы, медленный вальс, английский вальс,
      华尔兹, 華爾茲, 华尔滋, 華爾滋, 慢华尔兹, 慢華爾茲, 慢三, 慢三步, ワルツ, スローワルツ`,
    codes: "SW, LW, EW",
  },
  T: {
    names: "tango, танго, 探戈, タンゴ, コンチネンタルタンゴ",
    codes: "TG, TA",
  },
  VW: {
    names: `viennese waltz, viennese walz, vienese waltz, vienna waltz, vien waltz, fast waltz,
      v waltz, waltz viennese, wiener walzer, wiener waltz, wien walzer, wr walzer, w walzer,
      valse viennoise, valse rapide, valzer viennese, vals vienés, weense wals,
      weense walsen, valčík, valčíky, vídeňský valčík, walc wiedeński, walce wiedeńskie,
      венский вальс, венские вальсы, вен вальс, в вальс,
      维也纳华尔兹, 維也納華爾茲, 维也纳华尔滋, 維也納華爾滋, 快三, 快三步,
      ウィンナワルツ, ウインナワルツ, ウィンナーワルツ, ウインナーワルツ,
      ヴェニーズワルツ, ベニーズワルツ, ヴィエニーズワルツ, ヴィニーズワルツ`,
    shortForms:
      "viennese, wiener, viennoise, weense, wiedeński, венский, 维也纳, 維也納",
    codes: "VW, WW, VV",
  },
  F: {
    names: `fox trot, fox trott, slow fox, slow fox trot, slow fox trott,
      langsamer foxtrott, fox lento, fokstrot, фокстрот, медленный фокстрот, слоу фокс,
      狐步, フォックストロット, スローフォックストロット, スローフォックス`,
    shortForms: "fox",
    codes: "SF",
  },
  Q: {
    names: `quick step, quik step, quick fox, квик степ, куик степ, быстрый фокстрот,
      快步, クイックステップ`,
    shortForms: "quick, クイック",
    codes: "QS, QU",
  },
  S: {
    names: "samba, samby, самба, самбы, 桑巴, 森巴, サンバ",
    codes: "SB, SA",
  },
  CC: {
    names: `cha cha, cha cha cha, tcha tcha, tcha tcha tcha, cia cia cia, ča ča, ča ča ča,
      cza cza, cza cza cza, ча ча, ча ча ча, 恰恰, 恰恰恰, チャチャ, チャチャチャ`,
    shortForms: "cha",
    codes: "CC, CH, CCC",
  },
  R: {
    names:
      "rumba, rhumba, rumba bolero, rumby, румба, румбы, 伦巴, 倫巴, ルンバ",
    codes: "RB, RU",
  },
  PD: {
    names: `paso doble, passo doble, paso double, пасо добль, пасо добле,
      斗牛舞, 鬥牛舞, 帕索多布雷, パソドブレ`,
    shortForms: "paso, пасо, 斗牛, 鬥牛, パソ",
    codes: "PD",
  },
  J: {
    names: "jive, джайв, 牛仔舞, 捷舞, ジャイブ, ジャイヴ",
    shortForms: "牛仔",
    codes: "JV, JI",
  },
  ECS: {
    names: `east coast swing, ec swing, e c swing, swing east coast, triple swing,
      ист кост свинг, 东海岸摇摆, 東海岸搖擺, イーストコーストスイング`,
    shortForms: "swing, east coast",
    codes: "ECS",
  },
  B: { names: "bolero, болеро, 波莱罗, 波麗露, ボレロ" },
  M: { names: "mambo, мамбо, 曼波, マンボ" },
  other: {
    names: `salsa, merengue, bachata, kizomba, zouk, cumbia, forró, hustle, disco fox,
      west coast swing, wc swing, w c swing, swing west coast, lindy hop, balboa,
      boogie woogie, charleston, jitterbug, modern jive, peabody, polka, mazurka,
      two step, 2 step, night club two step, line dance, milonga, argentine tango,
      argentinian tango, tango argentine, tango argentino, tango argentin,
      argentinischer tango, argentijnse tango, argentinské tango, tango argentyńskie,
      tango vals, country waltz, valse musette, gafieira, samba de gafieira,
      rumba flamenca, rumba catalana, rumba cubana,
      сальса, меренге, бачата, хастл, полька, аргентинское танго,
      莎莎, 萨尔萨, 吉特巴, 阿根廷探戈, サルサ, メレンゲ, バチャータ, ジルバ, アルゼンチンタンゴ`,
    shortForms: "west coast, lindy, argentine, argentino, rock n roll",
    codes: "WCS",
  },
};

/** Standard genre names that describe the music, whatever is danced to it. */
export const MUSIC_GENRES = "swing, rock n roll";

export const STYLE_ALIASES = {
  american: "american, amer, am",
  smooth: "smooth",
  rhythm: "rhythm",
  international: "international, int'l, int, standard, latin, latin american",
};

export const TEMPO_UNIT_ALIASES = `bpm, mpm, tpm, tm, t m, t min, bars, takte, takt,
  mesures, battute, compases, maten, taktů, taktów, тактов, такта, уд мин, 小节, 小節`;

/** The number before one of these is no tempo. */
export const OTHER_UNIT_ALIASES = `kbps, kbit, kb, k, khz, hz, bit, fps, %,
  s, sec, sek, seconds, min, minutes`;

/** Words that may accompany a dance in a marker: "(Rumba Version)". */
export const FILLER_WORDS = `remix, rmx, mix, version, edit, cut, instrumental, vocal,
  cover, tempo, style, dance, ballroom, music, t, 舞, 舞曲`;
