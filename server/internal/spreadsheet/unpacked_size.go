package spreadsheet

import (
	"archive/zip"
	"bytes"
	"encoding/xml"
	"errors"
	"io"
	"path"
	"slices"
	"strconv"
	"strings"
)

const (
	maxUnpackedBytes = 64 << 20
	// Styles, themes and the like become object trees that are many times larger than their XML.
	maxAuxiliaryPartBytes = 8 << 20
)

var errUnpacksTooLarge = newTooLargeError("This workbook is too large once unpacked. Copy the rows that you need into a new file, or save it as “CSV UTF-8”.")

// checkUnpackedSize refuses a small file that would fill the memory. A workbook expands twice: its
// parts are compressed, and any number of cells can refer to one long shared string.
func checkUnpackedSize(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return errDamagedWorkbook
	}
	// archive/zip fails when a part is longer than it declares, so the declared sizes are a bound.
	remainingBytes := uint64(maxUnpackedBytes)
	usage := stringUsage{referenceCounts: map[int]uint64{}}
	for _, part := range archive.File {
		name := strings.ToLower(part.Name)
		hasCells := strings.Contains(name, "worksheets") || strings.Contains(name, "sharedstrings")
		isAuxiliary := !hasCells && slices.Contains([]string{".xml", ".rels"}, path.Ext(name))
		if part.UncompressedSize64 > remainingBytes || isAuxiliary && part.UncompressedSize64 > maxAuxiliaryPartBytes {
			return errUnpacksTooLarge
		}
		remainingBytes -= part.UncompressedSize64
		if path.Ext(name) == ".xml" && usage.scanPart(part) != nil {
			return errDamagedWorkbook
		}
	}
	if usage.countExpandedBytes() > maxUnpackedBytes {
		return errUnpacksTooLarge
	}
	return nil
}

// stringUsage holds the length of each shared string, and the number of cells that refer to it.
type stringUsage struct {
	lengths         []uint64
	referenceCounts map[int]uint64
}

func (u *stringUsage) scanPart(part *zip.File) error {
	reader, err := part.Open()
	if err != nil {
		return err
	}
	defer reader.Close()
	decoder := xml.NewDecoder(reader)
	// Only lengths and digits are read, so the declared character set does not matter.
	decoder.CharsetReader = func(_ string, input io.Reader) (io.Reader, error) { return input, nil }
	var isInSharedString, isInReference bool
	for {
		token, err := decoder.RawToken()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return err
		}
		switch token := token.(type) {
		case xml.StartElement:
			switch token.Name.Local {
			case "si":
				isInSharedString = true
				u.lengths = append(u.lengths, 0)
			case "c":
				isInReference = slices.Contains(token.Attr, xml.Attr{Name: xml.Name{Local: "t"}, Value: "s"})
			}
		case xml.CharData:
			if isInSharedString {
				u.lengths[len(u.lengths)-1] += uint64(len(token))
			} else if text := bytes.TrimSpace(token); isInReference && len(text) > 0 {
				index, _ := strconv.Atoi(string(text)) // excelize also reads an invalid index as 0.
				u.referenceCounts[index]++
			}
		}
	}
}

func (u *stringUsage) countExpandedBytes() (byteCount uint64) {
	for index, length := range u.lengths {
		byteCount += length * u.referenceCounts[index]
	}
	return byteCount
}
