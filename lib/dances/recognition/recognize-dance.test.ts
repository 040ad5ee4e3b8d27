import type { TrackDescription } from "@/lib/dances/recognition/evidence";
import { recognizeDance } from "@/lib/dances/recognition/recognize-dance";

function recognizePath(
  sourcePath: string,
  tags: Partial<TrackDescription> = {},
) {
  const emptyTags = { title: "", artist: "", album: "", genre: "" };
  return recognizeDance({
    sourcePath,
    taggedTempo: null,
    ...emptyTags,
    ...tags,
  });
}

function recognizeId(sourcePath: string, tags?: Partial<TrackDescription>) {
  return recognizePath(sourcePath, tags).danceId;
}

describe("markers", () => {
  it.each([
    ["Harbor Lights (SW 29).mp3", "standard-waltz"],
    ["Arena [PD60]_edit.mp3", "latin-paso-doble"],
    ["Trio Azul - Slow Tide - Rumba.mp3", "latin-rumba"],
    ["QS50_Night_Train.mp3", "standard-quickstep"],
    ["Night Train (Quick Step - 50 Bpm).mp3", "standard-quickstep"],
    ["SAMBA | Trio Azul - Parade.mp3", "latin-samba"],
    ["Parade (Samba Remix).mp3", "latin-samba"],
    ["Parade 50bpm Samba.mp3", "latin-samba"],
    ["Soda Fountain (JI).mp3", "latin-jive"],
    ["Soda Fountain - EC Swing.mp3", "rhythm-east-coast-swing"],
    ["04 (Tango).mp3", "standard-tango"],
    ["【伦巴】夜色.mp3", "latin-rumba"],
    ["拉丁舞-恰恰-夜色.mp3", "latin-cha-cha"],
    ["港の灯（スローワルツ　２９）.mp3", "standard-waltz"],
  ])("reads %s without review", (sourcePath, danceId) => {
    expect(recognizePath(sourcePath)).toEqual({
      danceId,
      needsDanceReview: false,
    });
  });

  it("reads a marker in the title", () => {
    expect(recognizeId("01.mp3", { title: "Arena (PD)" })).toBe(
      "latin-paso-doble",
    );
  });

  it("takes the last of two markers", () => {
    expect(recognizeId("Trio Azul - Mambo - Jive.mp3")).toBe("latin-jive");
  });

  it("reads a waltz at the Viennese tempo as a Viennese Waltz", () => {
    expect(recognizeId("Riverside (Walzer 59).mp3")).toBe(
      "standard-viennese-waltz",
    );
  });
});

describe("languages", () => {
  it.each([
    ["Langsamer Walzer", "standard-waltz"],
    ["Valse viennoise", "standard-viennese-waltz"],
    ["Valzer lento", "standard-waltz"],
    ["Vals vienés", "standard-viennese-waltz"],
    ["Weense wals", "standard-viennese-waltz"],
    ["Valčík", "standard-viennese-waltz"],
    ["Walc angielski", "standard-waltz"],
    ["Ча-ча-ча", "latin-cha-cha"],
    ["维也纳华尔兹舞曲", "standard-viennese-waltz"],
    ["スロー・フォックストロット", "standard-foxtrot"],
    ["ｻﾝﾊﾞ", "latin-samba"],
    ["Waltz (Viennese)", "standard-viennese-waltz"],
    ["My Rumbas", "latin-rumba"],
    ["Венские вальсы", "standard-viennese-waltz"],
    ["Rumby", "latin-rumba"],
    ["03 Paso", "latin-paso-doble"],
  ])("reads the directory %s", (directory, danceId) => {
    expect(recognizeId(`${directory}/01.mp3`)).toBe(danceId);
  });
});

describe("order of the sources", () => {
  it("prefers a marker to the genre", () => {
    expect(recognizeId("Parade (Jive).mp3", { genre: "Samba" })).toBe(
      "latin-jive",
    );
  });

  it("prefers the genre to the directory", () => {
    expect(recognizeId("Jive/Parade.mp3", { genre: "Samba" })).toBe(
      "latin-samba",
    );
  });

  it("prefers the nearest directory", () => {
    expect(recognizeId("Jive/Samba/New/Parade.mp3")).toBe("latin-samba");
  });

  it("prefers the directory to the album", () => {
    expect(recognizeId("Jive/Parade.mp3", { album: "Samba Hits" })).toBe(
      "latin-jive",
    );
  });

  it("prefers the album to a word in the title", () => {
    expect(recognizeId("Last Tango.mp3", { album: "Samba Hits" })).toBe(
      "latin-samba",
    );
  });

  it("ignores an album that names two dances", () => {
    expect(recognizeId("01.mp3", { album: "Samba & Rumba" })).toBeNull();
  });

  it("ignores a genre that only describes the music", () => {
    expect(recognizeId("Foxtrot/01.mp3", { genre: "Swing" })).toBe(
      "standard-foxtrot",
    );
  });

  it.each(["Mambo", "Mambo (Live)"])(
    "does not take the title %s for a marker",
    (title) => {
      expect(
        recognizeId(`Trio Azul - ${title}.mp3`, { title, genre: "Samba" }),
      ).toBe("latin-samba");
    },
  );
});

describe("bare words", () => {
  it.each([
    ["Tango for Two.mp3", "standard-tango"],
    ["QS Night Train.mp3", "standard-quickstep"],
    ["Mambo No. 9.mp3", "rhythm-mambo"],
  ])("lists %s for review", (sourcePath, danceId) => {
    expect(recognizePath(sourcePath)).toEqual({
      danceId,
      needsDanceReview: true,
    });
  });

  it.each([
    "Kings of Swing.mp3",
    "Road to El Paso.mp3",
    "Ta Chanson.mp3",
    "Trio Azul - Ta Ta Ta.mp3",
    "Parade (RU Version).mp3",
    "Parade (Samba de Gafieira).mp3",
    "Sambalero.mp3",
    "From Tango to Samba.mp3",
  ])("finds no dance in %s", (sourcePath) => {
    expect(recognizeId(sourcePath)).toBeNull();
  });

  it("ignores a dance word in the artist's name", () => {
    const tags = { artist: "Mambo Trio", title: "Parade" };
    expect(recognizeId("Mambo Trio/Mambo Trio - Parade.mp3", tags)).toBeNull();
  });
});

describe("dances that the catalog lacks", () => {
  it.each([
    ["a marker", "Jive/Parade (West Coast Swing).mp3", ""],
    ["a genre", "Mambo/Parade.mp3", "Salsa"],
    ["a directory", "Tango/Argentine Tango/Tango Triste.mp3", ""],
  ])("gives no dance for %s", (_source, sourcePath, genre) => {
    expect(recognizeId(sourcePath, { genre })).toBeNull();
  });
});

describe("styles", () => {
  it.each([
    ["Harbor Lights (American Waltz).mp3", "smooth-waltz"],
    ["Harbor Lights (Waltz - Smooth).mp3", "smooth-waltz"],
    ["American Smooth/Tango/01.mp3", "smooth-tango"],
    ["AmCha/01.mp3", "rhythm-cha-cha"],
    ["Rhythm/Swing/01.mp3", "rhythm-east-coast-swing"],
    ["Smooth Sailing - Rumba.mp3", "latin-rumba"],
    ["Trio Azul - Smooth - Cha Cha.mp3", "latin-cha-cha"],
    ["Smooth Jazz/Waltz/01.mp3", "standard-waltz"],
    ["Latin American/Cha Cha/01.mp3", "latin-cha-cha"],
    ["Smooth/01 (International Tango).mp3", "standard-tango"],
    ["Rhythm/Samba/01.mp3", "latin-samba"],
  ])("reads %s as %s", (sourcePath, danceId) => {
    expect(recognizeId(sourcePath)).toBe(danceId);
  });

  it("prefers an American directory to the genre Latin", () => {
    expect(recognizeId("Rhythm/Cha Cha/01.mp3", { genre: "Latin" })).toBe(
      "rhythm-cha-cha",
    );
  });

  it.each([
    ["Slow Tide (Rumba 28).mp3", null, "latin-rumba"],
    ["Slow Tide (Rumba 31).mp3", null, "rhythm-rumba"],
    ["Rumba/Slow Tide.mp3", 113, "rhythm-rumba"],
    ["Rumba/Slow Tide.mp3", 200, "latin-rumba"],
    ["Rhythm/Slow Tide (Rumba 25).mp3", null, "latin-rumba"],
  ])(
    "lets the tempo of %s with the tag %s decide",
    (sourcePath, taggedTempo, danceId) => {
      expect(recognizeId(sourcePath, { taggedTempo })).toBe(danceId);
    },
  );
});
